import { createAnimatedComponent } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

export const AnimatedPath = createAnimatedComponent(Path);
