import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';

/** Keeps fixes coming to the location store while the component's screen is in front. */
export function useGps(): void {
  useFocusEffect(useStore(useStores().location, (location) => location.hold));
}
