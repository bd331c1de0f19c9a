import catFaceImage from '@lobehub/fluent-emoji-3d/assets/1f431.webp';
import dogFaceImage from '@lobehub/fluent-emoji-3d/assets/1f436.webp';

export const SPECIES_ILLUSTRATIONS = { dog: dogFaceImage, cat: catFaceImage };
