// Makes an overlay modal without React Native's Modal. On iOS that presents a view controller, and presenting one
// while another is being dismissed can leave the app unresponsive, or dismiss a share sheet with it.
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useAnnouncement } from './useAnnouncement';

export interface ModalLayerProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const useLayerStore = create(() => ({ openCount: 0 }));

const addToOpenCount = (delta: number) =>
  useLayerStore.setState(({ openCount }) => ({ openCount: openCount + delta }));

/** True while the screens beneath an overlay must be hidden from screen readers. */
export const useIsModalOpen = (): boolean => useLayerStore(({ openCount }) => openCount > 0);

export function ModalLayer({ title, onClose, children }: ModalLayerProps) {
  useAnnouncement(title);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    addToOpenCount(1);
    return () => {
      subscription.remove();
      addToOpenCount(-1);
    };
  }, []);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}
