// The frames that screens are built in. Each draws its own header.
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout, space, ThemeScope, useTheme } from '@/theme';
import { columnStyle, Frame, type FrameProps } from './Frame';
import { IconButton } from './IconButton';
import { Stack } from './Layout';
import { TitleBar } from './TitleBar';

export interface TitledProps extends FrameProps {
  title: string;
  subtitle?: string;
  /** Small buttons for the right of the header. */
  action?: ReactNode;
}

function TitledFrame({ title, subtitle, action, exit, ...frame }: TitledProps & { exit?: ReactNode }) {
  const bar = <TitleBar title={title} subtitle={subtitle} exit={exit} action={action} />;
  return <Frame bar={bar} {...frame} />;
}

export const TabScreen = (props: TitledProps) => <TitledFrame {...props} />;

interface DetailProps extends TitledProps {
  exit?: 'back' | 'close';
  /** In place of going back a screen. */
  onBack?(): unknown;
}

export function DetailScreen({ exit = 'back', onBack, ...frame }: DetailProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const icon = exit === 'back' ? 'arrow-left' : 'close';
  return (
    <TitledFrame
      exit={<IconButton icon={icon} label={t(`common.${exit}`)} onPress={onBack ?? navigation.goBack} />}
      {...frame}
    />
  );
}

/** `header` sits on the green gradient, in colours made for it. The first child, a raised card, laps over its edge. */
export function HeroScreen({ header, ...frame }: Omit<FrameProps, 'scroll'> & { header: ReactNode }) {
  const { colors } = useTheme();
  const hero = (
    <View>
      <View style={[styles.overscroll, { backgroundColor: colors.headerTop }]} />
      <LinearGradient colors={[colors.headerTop, colors.headerBottom]}>
        <Stack gap="sm" style={[columnStyle, styles.hero]}>
          <ThemeScope name="header">{header}</ThemeScope>
        </Stack>
      </LinearGradient>
    </View>
  );
  return <Frame hero={hero} {...frame} />;
}

const styles = StyleSheet.create({
  hero: { paddingTop: space.md, paddingBottom: layout.overlap + space.lg },
  // Keeps the header green where iOS lets the page be pulled down past its top.
  overscroll: { position: 'absolute', bottom: '100%', width: '100%', height: 1000 },
});
