import type {
  Machine,
  Member,
  Product,
  Role,
  Route,
  Warehouse,
} from '../../src/services/generatedApi';
import type {ApiClient} from './ApiClient';
import {type ServerUrls, signInUser} from './signIn';

export interface Account {
  member: Member;
  api: ApiClient;
}

interface MemberOptions {
  email?: string;
  displayName?: string;
}

interface BusinessOptions extends MemberOptions {
  name?: string;
  currency?: string;
  timeZone?: string;
}

export interface SlotOptions {
  productId: string | null;
  code?: string;
  capacity?: number;
  par?: number;
  level?: number;
  levelAt?: string;
}

type MachineOptions = Partial<Omit<Machine, 'slots'>> & {slots: SlotOptions[]};

export function createEmail(): string {
  return `${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** An organization that is set up through the public API, with defaults for every field. */
export class Business {
  private defaultWarehouse: Promise<Warehouse> | undefined;

  private constructor(
    readonly urls: ServerUrls,
    readonly manager: Account,
  ) {}

  static async create(
    urls: ServerUrls,
    {email = createEmail(), ...fields}: BusinessOptions = {},
  ): Promise<Business> {
    const api = await signInUser(urls, email);
    const member = await api.post<Member>('/orgs', {
      name: 'Harbor Vending',
      currency: 'USD',
      timeZone: 'America/New_York',
      displayName: 'Maya Chen',
      ...fields,
    });
    return new Business(urls, {member, api});
  }

  async addMember(
    role: Role,
    {email = createEmail(), displayName = 'Diego Alvarez'}: MemberOptions = {},
  ): Promise<Account> {
    const {code} = await this.manager.api.post<{code: string}>('/invites', {role});
    const api = await signInUser(this.urls, email);
    return {member: await api.post<Member>('/invites/redeem', {code, displayName}), api};
  }

  addProduct(fields: Partial<Product> = {}): Promise<Product> {
    return this.manager.api.post('/products', {name: 'Cola 330 ml', price: '2.00', ...fields});
  }

  addWarehouse(name: string): Promise<Warehouse> {
    return this.manager.api.post('/warehouses', {name});
  }

  /** Slots default to the codes A1, A2, … and a capacity of 10. */
  async addMachine({slots, ...fields}: MachineOptions): Promise<Machine> {
    return this.manager.api.post('/machines', {
      name: 'Library lobby',
      locationText: 'Main Library, by the elevators',
      serviceIntervalDays: 7,
      warehouseId: fields.warehouseId ?? (await this.getDefaultWarehouse()).id,
      slots: slots.map((slot, index) => ({code: `A${index + 1}`, capacity: 10, ...slot})),
      ...fields,
    });
  }

  /** The route defaults to every weekday. */
  addRoute(driver: Account, machines: Machine[], fields: Partial<Route> = {}): Promise<Route> {
    return this.manager.api.post('/routes', {
      name: 'Downtown',
      driverUid: driver.member.uid,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      machineIds: machines.map(machine => machine.id),
      ...fields,
    });
  }

  private getDefaultWarehouse(): Promise<Warehouse> {
    this.defaultWarehouse ??= this.addWarehouse('Main warehouse');
    return this.defaultWarehouse;
  }
}
