import type {LocationPermission, LocationService} from '@veduta/app/services/location';

export class FakeLocation implements LocationService {
  permission: LocationPermission = 'undetermined';
  /** How the user answers the system prompt. */
  promptAnswer: LocationPermission = 'granted';
  promptCount = 0;
  coordinates = {lat: 48.858844, lon: 2.294351};

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async getCoordinates() {
    return this.coordinates;
  }
}
