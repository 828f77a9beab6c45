/** Where the web app serves the detector's files. */
export const MODELS_PATH = '/models/';
export const FACE_MODEL_FILE = 'face_detection_full_range.tflite';
