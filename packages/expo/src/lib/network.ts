import { getNetworkStateAsync } from 'expo-network';

/** Asks the system, and sends nothing. When it cannot tell, the device counts as connected. */
export async function isConnected(): Promise<boolean> {
  return (await getNetworkStateAsync()).isConnected !== false;
}
