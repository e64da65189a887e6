import { Emitter } from '@dev/Fakes/Emitter';
import type { ApiSchemas } from '@Services/Api/ApiClient';

export type User = ApiSchemas['Profile'] & { minutesByWeek: Record<string, number> };

export interface StoredGroup extends Omit<ApiSchemas['Group'], 'members'> {
  members: User[];
}

export interface StoredPartnership {
  id: string;
  status: 'pending' | 'active';
  inviter: User;
  invitee: User;
}

export interface StoredPlan extends Pick<ApiSchemas['SharedPlan'], 'id' | 'date' | 'tasks'> {
  owner: User;
  recipient: User;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ApiSchemas['ErrorCode'],
    readonly headers: Record<string, string> = {},
  ) {
    super(code);
  }
}

export function throwHttpError(status: number, code: ApiSchemas['ErrorCode']): never {
  throw new HttpError(status, code);
}

export function toPublicProfile({ userId, displayName }: User): ApiSchemas['PublicProfile'] {
  return { userId, displayName: displayName ?? 'Someone' };
}

/** The fake server's data. Tests arrange it directly, and routes change it. */
export class ServerState {
  users: User[] = [];
  groups: StoredGroup[] = [];
  partnerships: StoredPartnership[] = [];
  plans: StoredPlan[] = [];
  readonly usersByToken = new Map<string, User>();
  readonly signInCodesByEmail = new Map<string, string>();
  readonly events = new Emitter<ApiSchemas['ServerEvent']>();
  voiceDraft: ApiSchemas['VoiceDraft'] = {
    title: 'Gym',
    category: 'GENERAL',
    date: '2027-01-13',
    startMinute: 1080,
    durationMinutes: 45,
  };
  private idCount = 0;

  createId(prefix: string): string {
    this.idCount += 1;
    return `${prefix}-${this.idCount}`;
  }

  createInviteCode(): string {
    this.idCount += 1;
    return `QX${2340 + this.idCount}`;
  }

  createSignInCode(email: string): string {
    this.idCount += 1;
    const code = String(482_900 + this.idCount);
    this.signInCodesByEmail.set(email, code);
    return code;
  }

  addUser(displayName: string | null, overrides: Partial<User> = {}): User {
    const user = {
      userId: this.createId('user'),
      email: `${displayName?.toLowerCase()}@example.com`,
      displayName,
      shareFocusTotals: false,
      partnerCode: this.createInviteCode(),
      minutesByWeek: {},
      ...overrides,
    };
    this.users.push(user);
    return user;
  }

  /** The first member is the owner. */
  addGroup(
    name: string,
    members: [User, ...User[]],
    joinCode = this.createInviteCode(),
  ): StoredGroup {
    const group = {
      id: this.createId('group'),
      name,
      joinCode,
      ownerId: members[0].userId,
      members,
    };
    this.groups.push(group);
    return group;
  }

  addPartnership(
    inviter: User,
    invitee: User,
    status: StoredPartnership['status'] = 'active',
  ): StoredPartnership {
    const partnership = { id: this.createId('partnership'), status, inviter, invitee };
    this.partnerships.push(partnership);
    return partnership;
  }

  addPlan(plan: Omit<StoredPlan, 'id'>, id = this.createId('plan')): void {
    this.plans.push({ ...plan, id });
  }

  listPartnerships(user: User): StoredPartnership[] {
    return this.partnerships.filter(({ inviter, invitee }) => [inviter, invitee].includes(user));
  }

  listActivePartners(user: User): User[] {
    return this.listPartnerships(user)
      .filter(({ status }) => status === 'active')
      .map(({ inviter, invitee }) => (inviter === user ? invitee : inviter));
  }

  findGroup(user: User, groupId: string): StoredGroup {
    const group = this.groups.find(({ id, members }) => id === groupId && members.includes(user));
    return group ?? throwHttpError(404, 'group_not_found');
  }
}
