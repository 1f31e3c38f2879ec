// Whole screens for when the app itself cannot be shown. They need neither stores nor navigation.
import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { getThrowSite } from '@/lib/diagnostics';
import { diagnostics } from '@/services/device/log';
import { layout, space } from '@/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Field } from './Field';
import { EmptyState } from './States';
import { Text } from './Text';

export function OtherTabScreen() {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="tab"
        tone="info"
        title={t('common.otherTab.title')}
        text={t('common.otherTab.body')}
      />
    </ScrollView>
  );
}

export function CrashScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState icon="bandage" tone="warning" title={t('common.crash.title')} text={t('common.crash.body')}>
        <Button label={t('common.crash.retry')} icon="refresh" onPress={onRetry} />
        <Card>
          <Field label={t('common.crash.details')}>
            <Text selectable variant="figure" tone="secondary" numberOfLines={6}>
              {String(error)}
            </Text>
          </Field>
        </Card>
      </EmptyState>
    </ScrollView>
  );
}

interface BoundaryState {
  crash: { error: unknown } | null;
}

export class CrashBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { crash: null };

  static getDerivedStateFromError = (error: unknown): BoundaryState => ({ crash: { error } });

  /** A crash in the first screen would otherwise stay hidden behind the splash for ever. */
  override componentDidCatch(error: unknown) {
    diagnostics.logError('app.renderFailed', error, getThrowSite(error));
    hideSplash();
  }

  override render() {
    const { crash } = this.state;
    return crash ? (
      <CrashScreen error={crash.error} onRetry={() => this.setState({ crash: null })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: layout.gutter, paddingVertical: space.huge },
});
