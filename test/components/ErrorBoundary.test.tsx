import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { pressButton } from '@/test/support/interactions';

it('renders its children again after "Try again"', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getContent = jest.fn(() => {
    throw new Error('Injected render failure');
  });
  const Content = () => <Text>{getContent()}</Text>;
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getContent.mockImplementation(() => 'Recovered');

  await pressButton('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
