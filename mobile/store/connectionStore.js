import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOnline: onlineManager.isOnline() }));

onlineManager.subscribe((isOnline) => useConnectionStore.setState({ isOnline }));
