import { createSound } from './sound';

const settle = () => new Promise(setImmediate);
const CRUISE = { masterVolume: 0.5, throttle: 0.5, speed: 12.5 };

/** `device` holds the promises that opening and rewinding wait for. */
function recorded(device = {}) {
  const log = [];
  const player = (name) => ({
    set volume(value) {
      log.push(`${name} volume ${+value.toFixed(3)}`);
    },
    setPlaybackRate: (rate) => log.push(`${name} rate ${+rate.toFixed(3)}`),
    play: () => log.push(`${name} play`),
    pause: () => log.push(`${name} pause`),
    seekTo: async (sec) => log.push(`${name} seek ${sec}`) && device.rewinding,
  });
  const sound = createSound(async () => {
    await device.opening;
    return { ambient: player('ambient'), warp: player('warp'), chime: player('chime') };
  });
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

async function ratesAt(speeds) {
  const { sound, heard } = recorded();
  const log = [];
  for (const speed of speeds) log.push(...(await heard(() => sound.follow({ ...CRUISE, speed }))));
  return log.filter((line) => line.includes('rate')).map((line) => Number(line.split(' ')[2]));
}

test('a slow push of the throttle and back moves the rate from end to end, in small steps', async () => {
  const push = Array.from({ length: 201 }, (_, reading) => reading / 4);
  const rates = await ratesAt([...push, ...push.toReversed()]);
  expect(rates).toHaveLength(41);
  expect([rates[0], rates[20], rates[40]]).toEqual([0.8, 1.3, 0.8]);
  const cents = rates.slice(1).map((rate, at) => 1200 * Math.abs(Math.log2(rate / rates[at])));
  expect(Math.max(...cents)).toBeLessThan(55);
});

test('a thumb that trembles between two steps leaves the rate alone', async () => {
  expect(await ratesAt([13.5, 14, 13.5, 14.2, 13.4])).toEqual([0.925]);
});

describe.each(['opening', 'rewinding'])('on a device that is slow at %s', (slowStep) => {
  beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
  afterEach(() => jest.useRealTimers());

  test('only an effect that is still fresh plays', async () => {
    let answer;
    const { sound, heard } = recorded({ [slowStep]: new Promise((resolve) => (answer = resolve)) });
    sound.follow(CRUISE);
    for (const waitMs of [3000, 3000, 3000, 400, 100]) {
      await heard(() => sound.play('chime'));
      jest.advanceTimersByTime(waitMs);
    }
    expect((await heard(answer)).filter((line) => line === 'chime play')).toHaveLength(1);
  });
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
  sound.prepare();
  await settle();
  for (let flight = 0; flight < 2; flight++) {
    sound.follow(CRUISE);
    await settle();
    sound.follow(CRUISE);
    sound.silence();
    await settle();
  }
  expect(open).toHaveBeenCalledTimes(3);
});
