import { create } from 'zustand';

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

/** Longer messages stay longer. */
export function showToast(message: string): void {
  clearTimeout(timer);
  useToast.setState({ message });
  timer = setTimeout(() => useToast.setState({ message: null }), 1500 + message.length * 50);
}
