export { formatClockDuration } from "./formatClockDuration";
export { PermissionBanner } from "./PermissionBanner";
export { PhotoSourceSheet } from "./PhotoSourceSheet";
export { PlaybackProvider } from "./PlaybackProvider";
export { RecordingTimer } from "./RecordingTimer";
export { uploadMedia } from "./uploadMedia";
export { type LocalPhoto, type PhotoSource, usePhotoPicker } from "./usePhotoPicker";
export { useVoiceRecorder, type VoiceNote, type VoiceRecorder } from "./useVoiceRecorder";
export { VoicePlayer } from "./VoicePlayer";
