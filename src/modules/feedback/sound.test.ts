import { createSound } from './sound';

const settle = () => new Promise(setImmediate);
const CRUISE = { masterVolume: 0.5, throttle: 0.5, speed: 12.5 };

function recorded() {
  const log = [];
  const player = (name) => ({
    set volume(value) {
      log.push(`${name} volume ${+value.toFixed(3)}`);
    },
    setPlaybackRate: (rate) => log.push(`${name} rate ${+rate.toFixed(3)}`),
    play: () => log.push(`${name} play`),
    pause: () => log.push(`${name} pause`),
    seekTo: async (sec) => log.push(`${name} seek ${sec}`),
  });
  const sound = createSound(async () => ({
    ambient: player('ambient'),
    warp: player('warp'),
    chime: player('chime'),
  }));
  const heard = async (action) => {
    action();
    await settle();
    return log.splice(0);
  };
  return { sound, heard };
}

test.each([
  [{ masterVolume: 1, throttle: 0, speed: 0 }, 0.2, 0.8],
  [CRUISE, 0.25, 0.925],
  [{ masterVolume: 1, throttle: 1, speed: 50 }, 0.8, 1.3],
])('the ambient loop follows %j', async (mix, volume, rate) => {
  const { sound, heard } = recorded();
  expect(await heard(() => sound.follow(mix))).toEqual([
    `ambient volume ${volume}`,
    `ambient rate ${rate}`,
    'ambient play',
  ]);
  expect(await heard(() => sound.follow({ ...mix }))).toEqual([]);
});

test('an effect is rewound before each play', async () => {
  const { sound, heard } = recorded();
  await heard(() => sound.follow(CRUISE));
  const once = ['chime seek 0', 'chime volume 0.5', 'chime play'];
  expect(await heard(() => sound.play('chime'))).toEqual(once);
  expect(await heard(() => sound.play('chime'))).toEqual(once);
});

test('silence mutes and pauses every player, and stops an effect that was about to start', async () => {
  const { sound, heard } = recorded();
  await heard(() => sound.follow(CRUISE));
  const log = await heard(() => {
    sound.play('warp');
    sound.silence();
  });
  expect(log).toEqual([
    'warp seek 0',
    ...['ambient', 'warp', 'chime'].flatMap((name) => [`${name} volume 0`, `${name} pause`]),
  ]);
  expect(await heard(() => sound.follow(CRUISE))).toContain('ambient play');
});

test('a pause while the players are still opening leaves them silent', async () => {
  const { sound, heard } = recorded();
  const log = await heard(() => {
    sound.follow(CRUISE);
    sound.silence();
  });
  expect(log.filter((line) => line.endsWith('play'))).toEqual([]);
});

test('players that failed to open are tried again at the next start', async () => {
  const open = jest.fn().mockRejectedValue(new Error('A call has the audio session.'));
  const sound = createSound(open);
  for (let flight = 0; flight < 2; flight++) {
    sound.follow(CRUISE);
    await settle();
    sound.follow(CRUISE);
    sound.silence();
    await settle();
  }
  expect(open).toHaveBeenCalledTimes(2);
});
