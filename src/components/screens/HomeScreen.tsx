import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';

import { CATALOG_COUNTS } from '@/constants/catalog';
import { APP_NAME, MESSAGES } from '@/constants/texts';
import { SPACE } from '@/constants/theme';
import { useKnownHistory } from '@/hooks/useKnownHistory';
import { useStored } from '@/hooks/useLogbook';
import { useRenderer } from '@/hooks/useRenderer';
import { useStartingSky } from '@/hooks/useStartingSky';
import { starsEverPassed } from '@/models/achievements';
import { lifetimeStats } from '@/models/session';

import type { ScreenProps } from '../routes';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page } from '../ui/Page';
import { shared } from '../ui/sharedStyles';
import { SkyCanvas } from '../ui/SkyCanvas';
import { Stat } from '../ui/Stat';
import { StorageNotice } from '../ui/StorageNotice';
import { Text } from '../ui/Text';

const UNKNOWN = '—';

const styles = StyleSheet.create({
  tall: { justifyContent: 'space-between', paddingTop: SPACE.xl },
  // Title and menu stand at either side, which leaves Orion clear between them.
  wide: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    maxWidth: 900,
    gap: SPACE.m,
  },
  half: { flex: 1, maxWidth: 290 },
  part: { gap: SPACE.m },
  totals: { rowGap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
});

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const size = useSafeAreaFrame();
  const picture = useStartingSky(size);
  const { status } = useRenderer();
  const sessions = useKnownHistory();
  const totals = useMemo(() => sessions && lifetimeStats(sessions), [sessions]);
  const starCount = useMemo(() => sessions && starsEverPassed(sessions).size, [sessions]);
  const notice = useStored('notice');
  const isNearlyFull = useStored('isHistoryNearlyFull');
  const isWide = size.width > size.height;

  return (
    <View style={shared.fill}>
      <SkyCanvas picture={picture} />
      <SafeAreaView style={shared.fill}>
        <Page style={isWide ? styles.wide : styles.tall}>
          <View style={[styles.part, isWide && styles.half]}>
            <Text variant="title" role="heading">
              {APP_NAME}
            </Text>
            <View style={[shared.labelAndValue, shared.darkBacking, styles.totals]}>
              <Stat caption="Prizes" value={totals?.totalPrizes ?? UNKNOWN} testID="total-prizes" />
              <Stat
                caption="Sessions"
                value={totals?.totalSessions ?? UNKNOWN}
                testID="total-sessions"
              />
              <Stat
                caption="Best session"
                value={totals?.bestPrizes ?? UNKNOWN}
                testID="best-session"
              />
              <Stat
                caption="Named stars passed"
                value={`${starCount ?? UNKNOWN} of ${CATALOG_COUNTS.named}`}
                testID="named-stars-passed"
              />
            </View>
          </View>
          <View style={[shared.stack, isWide && styles.half]}>
            {status !== 'loading' && status !== 'ready' && <Notice>{MESSAGES[status]}</Notice>}
            <StorageNotice />
            {isNearlyFull && !notice && <Notice>{MESSAGES.historyNearlyFull}</Notice>}
            <Button
              title="Fly"
              tone="primary"
              disabled={status !== 'ready'}
              onPress={() => navigation.navigate('Flight')}
            />
            <Button title="How to Play" onPress={() => navigation.navigate('HowToPlay')} />
            <Button title="History" onPress={() => navigation.navigate('History')} />
            <Button title="Settings" onPress={() => navigation.navigate('Settings')} />
          </View>
        </Page>
      </SafeAreaView>
    </View>
  );
}
