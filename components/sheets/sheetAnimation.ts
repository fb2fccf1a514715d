import { Easing } from 'react-native-reanimated';

export const SLIDE_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
