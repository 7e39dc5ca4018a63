import type {ReactNode} from 'react';
import {ScrollView, StatusBar} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {createStyles, sizes, useColorSchemeName} from '../theme';

/** A screen without a header, for failures that happen outside the navigators. */
export function StandaloneScreen({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar
        barStyle={
          useColorSchemeName() === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, padding: sizes.pageMargin},
}));
