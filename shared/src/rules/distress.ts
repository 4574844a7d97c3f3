/** MAYDAY is for danger to life; PAN-PAN for urgent trouble without it. */
export type DistressCall = 'mayday' | 'panPan' | 'phone';

const RADIO_STEPS = ['signal', 'station', 'position', 'trouble', 'help', 'people', 'boat', 'over'] as const;
const PHONE_STEPS = ['greeting', 'position', 'district', 'dock', 'trouble', 'help', 'people', 'boat'] as const;
export type CallStep = (typeof RADIO_STEPS | typeof PHONE_STEPS)[number];

export const CALL_STEPS: Record<DistressCall, readonly CallStep[]> = {
  mayday: RADIO_STEPS,
  panPan: RADIO_STEPS,
  phone: PHONE_STEPS,
};

/** What may have happened, with the radio call and the help that go with it. */
export const TROUBLES = {
  sinking: { call: 'mayday', help: 'rescue' },
  fire: { call: 'mayday', help: 'rescue' },
  overboard: { call: 'mayday', help: 'rescue' },
  medical: { call: 'mayday', help: 'doctor' },
  engine: { call: 'panPan', help: 'tow' },
  aground: { call: 'panPan', help: 'tow' },
  fuel: { call: 'panPan', help: 'tow' },
} as const;
export type Trouble = keyof typeof TROUBLES;

export function troublesFor(call: DistressCall): Trouble[] {
  return (Object.keys(TROUBLES) as Trouble[]).filter((trouble) => call === 'phone' || TROUBLES[trouble].call === call);
}
