jest.mock('expo-audio', () => {
  const { device } = jest.requireActual('./device');
  const failIfBroken = () => {
    if (device.isBroken) throw new Error('No audio device.');
  };
  return {
    // On Android this also resets the phone's audio mode and turns its speakerphone on.
    setAudioModeAsync: async (mode) => void (device.audioMode = mode),
    createAudioPlayer(name) {
      if (device.players[name]) throw new Error(`A second player for ${name}.`);
      const listeners = [];
      const player = {
        modeWhenMade: device.audioMode,
        shouldCorrectPitch: true,
        volume: 1,
        setPlaybackRate: (rate) =>
          Object.assign(player, { rate, movesPitch: !player.shouldCorrectPitch }),
        // The looped copy of a sound keeps the pitch setting that it had when looping began.
        set loop(isLooping) {
          player.loopsWithPitch = isLooping && player.movesPitch;
        },
        seekTo: async () => void (player.hasEnded = false),
        addListener: (event, listener) =>
          event === 'playbackStatusUpdate' && listeners.push(listener),
        /** A player reports each start and stop alike, whoever caused it. */
        report: (status) =>
          listeners.forEach((listener) =>
            listener({ playing: player.isPlaying, isLoaded: true, ...status }),
          ),
        get paused() {
          return !player.isPlaying;
        },
        pause(status) {
          player.isPlaying = false;
          player.report(status);
        },
        play() {
          failIfBroken();
          if (!player.hasEnded) device.log.push(name);
          Object.assign(player, { isPlaying: true, hasEnded: name !== 'ambient' });
          player.report();
        },
      };
      return (device.players[name] = player);
    },
  };
});

for (const file of jest.requireActual('node:fs').readdirSync('assets/sounds')) {
  jest.doMock(`@assets/sounds/${file}`, () => file.replace('.wav', ''));
}

// The app's players last as long as its process, and each test stands for a new process.
jest.mock('@/modules/feedback/sound', () => {
  const { createSound } = jest.requireActual('@/modules/feedback/sound');
  const { device } = jest.requireActual('./device');
  return {
    createSound(openPlayers) {
      const sound = createSound(openPlayers);
      global.beforeEach(() => {
        Object.assign(sound, createSound(openPlayers));
        Object.assign(device, { players: {}, audioMode: null });
      });
      return sound;
    },
  };
});

jest.mock('expo-haptics', () => {
  const { device } = jest.requireActual('./device');
  return {
    ImpactFeedbackStyle: { Medium: 'medium' },
    async impactAsync(style) {
      if (device.isBroken) throw new Error('No vibrator.');
      device.log.push(`${style} impact`);
    },
  };
});
