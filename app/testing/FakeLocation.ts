import type {LocationPermission, LocationService} from '@veduta/app/services/location';

export class FakeLocation implements LocationService {
  permission: LocationPermission = 'undetermined';
  /** How the user answers the system prompt. */
  promptAnswer: LocationPermission = 'granted';
  promptCount = 0;
  coordinates = {lat: 48.858844, lon: 2.294351};
  accuracyMeters = 100;
  areServicesOn = true;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
  }

  async requestLocationServices() {
    this.areServicesOn = true;
  }

  async getFix() {
    if (!this.areServicesOn) {
      throw new Error('Location services are off');
    }
    return {coordinates: this.coordinates, accuracyMeters: this.accuracyMeters};
  }
}
