import type { Knex } from 'knex';
import type { Logger } from 'winston';
import type { ServerSettings } from '../config/settings';
import type { Mailer } from '../gateways/mailer';
import type { PushGateway } from '../gateways/pushGateway';
import type { Actor } from '../repositories/sessions';

/** The dependencies of every service. */
export interface ServiceContext {
  settings: ServerSettings;
  logger: Logger;
  database: Knex;
  mailer: Mailer;
  pushGateway: PushGateway;
}

/** The context of a service that acts for a signed-in user. */
export interface UserContext extends ServiceContext {
  actor: Actor;
}
