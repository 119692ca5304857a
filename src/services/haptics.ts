export interface HapticsService {
  /** Plays a light impact. Never throws. */
  playConfirmation(): void;
}
