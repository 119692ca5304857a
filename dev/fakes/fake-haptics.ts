import type { HapticsService } from '@/services/haptics';

export class FakeHaptics implements HapticsService {
  confirmationCount = 0;

  playConfirmation(): void {
    this.confirmationCount++;
  }
}
