import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { PassScreen } from '@/components/screens/pass/PassScreen';
import type { StackRoutes } from '@/constants/routes';

const paramsSchema = z.object({ name: z.string().min(1) });

export function PassRoute({ route }: NativeStackScreenProps<StackRoutes, 'Pass'>): ReactNode {
  return <PassScreen name={paramsSchema.safeParse(route.params).data?.name} />;
}
