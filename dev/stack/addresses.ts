import { FUNCTIONS_REGION } from '../../src/domain/calls';

export const PROJECT_ID = 'demo-coldwake';

export const USUAL_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

/** Where one stack runs. Every port is moved by the same offset, so that several stacks can run side by side. */
export interface StackAddress {
  host: string;
  offset: number;
}

export function loopbackStack(usualOffset: number): StackAddress {
  return { host: '127.0.0.1', offset: usualOffset + Number(process.env.COLDWAKE_PORT_OFFSET ?? 0) };
}

export function portOf({ offset }: StackAddress, service: keyof typeof USUAL_PORTS): number {
  return USUAL_PORTS[service] + offset;
}

export function originOf(stack: StackAddress, service: keyof typeof USUAL_PORTS): string {
  return `http://${stack.host}:${portOf(stack, service)}`;
}

export function functionUrl(stack: StackAddress, name: string): string {
  return `${originOf(stack, 'functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`;
}
