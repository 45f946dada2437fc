import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IsoDate } from '@Types/Records';

import { DialContent, type DialContentProps } from './DialContent';
import { DialFace } from './DialFace';

interface DialProps extends DialContentProps {
  /** A new date remounts the content, which clears the selection and replays the sweep. */
  date: IsoDate;
  testID?: string;
}

export function Dial({ date, testID, ...contentProps }: DialProps): ReactNode {
  const { size } = contentProps;
  return (
    <View testID={testID} style={[styles.dial, { width: size, height: size }]}>
      <DialFace />
      <DialContent key={date} {...contentProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
});
