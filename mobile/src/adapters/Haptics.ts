export interface Haptics {
  playLightImpact(): void;
}
