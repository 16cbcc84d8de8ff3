import type { ProximitySensorService } from '../../src/services/proximitySensor';

export class FakeProximitySensor implements ProximitySensorService {
  isMonitoring = false;

  startMonitoring() {
    this.isMonitoring = true;
    return () => void (this.isMonitoring = false);
  }
}
