import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';
import { SECOND } from '../../domain/units/time';
import { CircleAlertIcon, CircleCheckIcon, type IconShape } from '../theme/icons';
import type { Tone } from '../theme/palette';

const SHOWN_FOR = 3.5 * SECOND;

export interface Toast {
  title: string;
  body?: string;
  icon: IconShape;
  tone: Tone;
  onPress?: () => void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  useToast.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_FOR);
  useToast.setState({ toast });
  if (Platform.OS === 'web') return;
  AccessibilityInfo.announceForAccessibility([toast.title, toast.body].join('. '));
  notificationAsync(toast.tone === 'good' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning).catch(
    () => undefined,
  );
}

export function showDone(title: string): void {
  showToast({ title, icon: CircleCheckIcon, tone: 'good' });
}

export function showProblem({ message }: { message: string }): void {
  showToast({ title: message, icon: CircleAlertIcon, tone: 'warning' });
}
