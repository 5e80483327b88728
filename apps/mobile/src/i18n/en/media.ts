export const media = {
  addPhoto: "Add a photo",
  chooseFromLibrary: "Choose from library",
  pause: "Pause",
  permissionDenied: {
    camera: "Camera access is off.",
    microphone: "Microphone access is off.",
  },
  photo: "Photo",
  photoFailed: "Couldn't open that photo. Try another one.",
  photoLoadFailed: "Couldn't load the full-size photo.",
  play: "Play",
  playbackFailed: "Couldn't play this voice message. Check your connection.",
  playbackProgress: "Playback progress",
  preparingPhotos: "Preparing photos…",
  recordingFailed: "Couldn't record. Another app may be using the microphone.",
  recordingInterrupted: "The recording was interrupted. Record it again.",
  takePhoto: "Take a photo",
  errors: {
    image_too_large: "This photo is too large. Choose a smaller one.",
    unsupported_media: "This type of file can't be used.",
    voice_too_long: "A voice message can be at most 2 minutes long.",
  },
};
