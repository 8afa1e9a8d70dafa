import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SENSITIVITY_RANGE, VOLUME_RANGE } from '@/constants/settings';
import { QUESTIONS, STAR_DATA_CREDIT } from '@/constants/texts';
import { useLogbook, useStored } from '@/hooks/useLogbook';
import type { Settings } from '@/models/settings';

import type { ScreenProps } from '../routes';
import { ConfirmButton } from '../ui/ConfirmButton';
import { Page } from '../ui/Page';
import { PinnedStorageNotice } from '../ui/PinnedStorageNotice';
import { Screen } from '../ui/Screen';
import { SliderRow } from '../ui/SliderRow';
import { Text } from '../ui/Text';
import { Toggle } from '../ui/Toggle';

const TOGGLES = [
  ['soundOn', 'Sound'],
  ['hapticsOn', 'Haptics'],
  ['labelsOn', 'Star labels'],
  ['invertPitch', 'Invert pitch'],
] as const;

/** Apple requires it inside the app. It must agree with PRIVACY.md. */
const PRIVACY_STATEMENT =
  'Privacy: this game collects no data and sends none. Your flight history and settings are stored on your device only, and Reset all data erases them.';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const logbook = useLogbook();
  const settings = useStored('settings');
  const change = (values: Partial<Settings>): void => void logbook.changeSettings(values);
  const resetAndLeave = (): void => {
    void logbook.reset();
    navigation.goBack();
  };

  return (
    <Screen title="Settings" onBack={() => navigation.goBack()}>
      <Page>
        <View>
          {TOGGLES.map(([key, name]) => (
            <Toggle
              key={key}
              name={name}
              isOn={settings[key]}
              onChange={(isOn) => change({ [key]: isOn })}
            />
          ))}
          <SliderRow
            name="Master volume"
            value={settings.volume}
            valueText={`${Math.round(100 * settings.volume)}%`}
            range={VOLUME_RANGE}
            onChange={(volume) => change({ volume })}
          />
          <SliderRow
            name="Steering sensitivity"
            value={settings.sensitivity}
            valueText={`${settings.sensitivity.toFixed(1)}×`}
            range={SENSITIVITY_RANGE}
            onChange={(sensitivity) => change({ sensitivity })}
          />
        </View>
        <View>
          <ConfirmButton question={QUESTIONS.resetData} onConfirm={resetAndLeave} />
        </View>
        <Text variant="small">{PRIVACY_STATEMENT}</Text>
        <Text variant="small">{STAR_DATA_CREDIT}</Text>
      </Page>
      <PinnedStorageNotice />
    </Screen>
  );
}
