import { View } from 'react-native';

export function FakeDrawer({ open, renderDrawerContent, children }) {
  return (
    <>
      <View aria-hidden={open}>{children}</View>
      {renderDrawerContent()}
    </>
  );
}
