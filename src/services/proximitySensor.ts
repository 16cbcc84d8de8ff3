export interface ProximitySensorService {
  /** Turns the screen off whenever the phone is at the ear, until the returned function is called. */
  startMonitoring(): () => void;
}
