import type { FakeBehavior } from '../../dev/fakeApi';
import { captureState, type Preview } from './fixtures';

const WAVEFORM_FILL_TIME_MS = 3500;

/** Replaces the microphone with a tone whose volume rises and falls as speech does. */
function installSyntheticMicrophone() {
  navigator.mediaDevices.getUserMedia = async () => {
    const context = new AudioContext();
    const tone = new OscillatorNode(context);
    const volume = new GainNode(context);
    const destination = context.createMediaStreamDestination();
    const envelope = Array.from(
      { length: 600 },
      (_, index) => 0.01 + (Math.sin(index * 0.9) * Math.sin(index * 0.23)) ** 4,
    );
    volume.gain.setValueCurveAtTime(envelope, 0, 60);
    tone.connect(volume).connect(destination);
    tone.start();
    return destination.stream;
  };
}

async function launchWithMicrophone(preview: Preview, behavior?: FakeBehavior) {
  await preview.launchApp({ behavior });
  await preview.page.evaluate(installSyntheticMicrophone);
}

async function recordOneSecond(preview: Preview, behavior: FakeBehavior) {
  await launchWithMicrophone(preview, behavior);
  await preview.recordAudio(1);
}

captureState('listening', 'Listening…', async (preview) => {
  await launchWithMicrophone(preview);
  await preview.tapButton('Voice input');
  await preview.page.waitForTimeout(WAVEFORM_FILL_TIME_MS);
});

captureState('listening-transcribing', 'Writing it down…', (preview) =>
  recordOneSecond(preview, { delayMs: Infinity }),
);

captureState('listening-empty-transcript', "Didn't catch that", (preview) =>
  recordOneSecond(preview, { transcript: '' }),
);

captureState('listening-unavailable', "Voice input isn't available", (preview) =>
  recordOneSecond(preview, { errorCode: 'transcriber_not_configured' }),
);

captureState('listening-failed', "Couldn't turn that into text", (preview) =>
  recordOneSecond(preview, { errorCode: 'model_unavailable' }),
);

captureState('listening-too-short', 'That was too short', async (preview) => {
  // Without the start event, the browser's recorder reports a duration of 0.
  await preview.page.addInitScript(() => {
    const addListener = MediaRecorder.prototype.addEventListener;
    MediaRecorder.prototype.addEventListener = function (
      type: string,
      listener: EventListenerOrEventListenerObject,
    ) {
      if (type !== 'start') addListener.call(this, type, listener);
    };
  });
  await launchWithMicrophone(preview);
  await preview.tapButton('Voice input');
  await preview.tapButton('Stop');
});

captureState('listening-microphone-busy', "Couldn't use the microphone", async (preview) => {
  await launchWithMicrophone(preview);
  await preview.page.evaluate(() => {
    MediaRecorder.prototype.start = () => {
      throw new Error('The microphone is in use');
    };
  });
  await preview.tapButton('Voice input');
});

captureState('listening-denied', 'Mitthu needs your microphone', async (preview) => {
  await preview.launchApp();
  await preview.page.context().clearPermissions();
  await preview.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied'));
  });
  await preview.tapButton('Voice input');
});
