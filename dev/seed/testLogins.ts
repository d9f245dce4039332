export interface TestLogin {
  identifier: string;
  name: string;
  trade: string;
  description: string;
}

/** The demo users. The dev server logs the sign-in code of each request. */
export const TEST_LOGINS = {
  worker: {
    identifier: '010-2000-0001',
    name: '김성호',
    trade: '형틀목공',
    description: 'Worker with a personal project and a team',
  },
  leader: {
    identifier: '010-2000-0002',
    name: '박정식',
    trade: '형틀목공',
    description: 'Team leader',
  },
  carpenter: {
    identifier: '010-2000-0003',
    name: '이만수',
    trade: '형틀목공',
    description: 'Team member',
  },
  rebarWorker: {
    identifier: '010-2000-0004',
    name: '최영철',
    trade: '철근',
    description: 'Team member',
  },
  scaffolder: {
    identifier: '010-2000-0005',
    name: '정태웅',
    trade: '비계',
    description: 'Team member',
  },
  signaller: {
    identifier: '010-2000-0006',
    name: '한미경',
    trade: '신호수',
    description: 'Team member',
  },
  helper: {
    identifier: '010-2000-0007',
    name: '오준혁',
    trade: '조공',
    description: 'Team member',
  },
  newUser: {
    identifier: 'new@harupum.test',
    name: '윤재민',
    trade: '보통인부',
    description: 'New user with no project',
  },
} satisfies Record<string, TestLogin>;

export type TestLoginKey = keyof typeof TEST_LOGINS;
