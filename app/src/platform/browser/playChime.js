const NOTE_FREQUENCIES_HZ = [880, 1175];
const NOTE_SECONDS = 0.2;

let audioContext;

export function playChime() {
  audioContext ??= new AudioContext();
  audioContext.resume();
  const volume = new GainNode(audioContext, { gain: 0.2 });
  volume.connect(audioContext.destination);

  NOTE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const note = new OscillatorNode(audioContext, { frequency });
    const startTime = audioContext.currentTime + index * NOTE_SECONDS;
    note.connect(volume);
    note.start(startTime);
    note.stop(startTime + NOTE_SECONDS);
  });
}
