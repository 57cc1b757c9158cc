import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { centred, radius, space, themedStyles, usePalette } from '../../theme';
import { Bubbles } from '../ui/Bubbles';
import { IconCircle } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';

/** One card on the gradient: for all that comes before Home. */
export function WelcomeFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}) {
  const styles = useStyles();
  return (
    <LinearGradient colors={usePalette().gradient} style={styles.fill}>
      <StatusBar style="light" />
      <Bubbles />
      <SafeAreaView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.middle}>
            <Stack role="main" gap="lg" style={styles.card}>
              <Stack gap="sm" style={styles.head}>
                <IconCircle name="business" size={72} />
                <Heading level={1} variant="hero" centred>
                  {title}
                </Heading>
                {!!subtitle && (
                  <Text tone="secondary" centred>
                    {subtitle}
                  </Text>
                )}
              </Stack>
              {children}
            </Stack>
          </ScrollView>
        </KeyboardAvoidingView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ card, raisedShadow }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  middle: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  card: {
    ...centred(440),
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: card,
    boxShadow: raisedShadow,
  },
  head: { alignItems: 'center' },
}));
