import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Session } from '@/models/session';

export type Routes = {
  Home: undefined;
  HowToPlay: undefined;
  Flight: undefined;
  Summary: { session: Session };
  History: undefined;
  SessionDetail: { session: Session };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
