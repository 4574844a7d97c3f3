import { Platform } from 'react-native';
import { create } from 'zustand';

export interface Installation {
  /** Whether the app itself opens with no signal. A phone build always does; a browser has to store it first. */
  app: 'stored' | 'storing' | 'needs_https' | 'unsupported' | 'failed';
  /** False when the browser may drop what is stored to make room. */
  persistent: boolean;
  /** Present while a newer release is ready. It restarts the app. */
  takeUpRelease?(): void;
  /** Present while the browser offers to add the app to the home screen. */
  addToHomeScreen?(): void;
}

export const useInstallation = create<Installation>(() =>
  Platform.OS === 'web' ? { app: 'storing', persistent: false } : { app: 'stored', persistent: true },
);
