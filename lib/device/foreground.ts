import { AppState } from 'react-native';
import { create } from 'zustand';

/** False while the user is in another app. */
export const useForeground = create(() => AppState.currentState !== 'background');

AppState.addEventListener('change', (state) => useForeground.setState(state !== 'background'));
