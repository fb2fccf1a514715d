import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeCard } from '@/components/ui/SwipeCard';
import { AppContext } from '@/hooks/useAppContext';
import { createStores } from '@/stores/createStores';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { pressElement } from '@/test/support/interactions';

const services = createFakeServices();
const context = { services, stores: createStores(services) };

function createCard(recordId, onDelete = (_recordId) => {}) {
  const actions = [{ label: 'Delete', icon: 'delete-outline', onPress: () => onDelete(recordId) }];
  return (
    <AppContext value={context}>
      <SwipeCard recordId={recordId} title={recordId} actions={actions}>
        {() => <Text>{recordId}</Text>}
      </SwipeCard>
    </AppContext>
  );
}

function getSwipeableProps() {
  return screen.UNSAFE_getByType(Swipeable).props;
}

function queryDeleteButton() {
  return screen.queryByLabelText('Delete', { includeHiddenElements: true });
}

beforeEach(() => jest.useFakeTimers());

it('mounts no buttons before a swipe', () => {
  render(createCard('ada'));

  expect(queryDeleteButton()).toBeNull();
});

it('shows another record without rendering the swipeable again', () => {
  render(createCard('ada'));
  const initialProps = getSwipeableProps();

  screen.rerender(createCard('ben'));

  expect(screen.getByText('ben')).toBeOnTheScreen();
  expect(getSwipeableProps()).toBe(initialProps);
});

it("runs the new record's action after it is recycled", async () => {
  const onDelete = jest.fn();
  render(createCard('ada', onDelete));
  act(() => getSwipeableProps().onSwipeableOpenStartDrag());
  screen.rerender(createCard('ben', onDelete));

  await pressElement(queryDeleteButton());

  expect(onDelete.mock.calls).toEqual([['ben']]);
});
