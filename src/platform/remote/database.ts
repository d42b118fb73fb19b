export interface DatabaseOptions {
  engine: 'postgres' | 'mysql';
  hostname: string;
  port: number;
  database: string;
  username: string;
  password: string;
}

export interface DatabaseClient {
  close(): Promise<void>;
}
