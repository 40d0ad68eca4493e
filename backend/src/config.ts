import { OFFICIAL_HISCORES_URL } from "@rivalry/core/hiscores";
import { z } from "zod";

const MIN_SECRET_LENGTH = 32;

const webUrl = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// address" });

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// address")
    .optional(),
  HISCORES_URL: webUrl.default(OFFICIAL_HISCORES_URL),
  PUBLIC_URL: webUrl.transform((url) => url.replace(/\/+$/, "")).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp(s):// address" }).optional(),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address").optional(),
  SECRET_KEY: z
    .string()
    .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`)
    .optional(),
  OIDC_ISSUER: webUrl.optional(),
  OIDC_CLIENT_ID: z.string().optional(),
  OIDC_IOS_CLIENT_ID: z.string().optional(),
  OIDC_ANDROID_CLIENT_ID: z.string().optional(),
  TRUST_PROXY: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal", "none"])],
      {
        error: 'must be "none", or list addresses, CIDR ranges, "loopback" or "uniquelocal"',
      },
    ),
  )
    .transform((proxies) => proxies.filter((proxy) => proxy !== "none"))
    .optional(),
  WEB_APP: z.stringbool({ error: 'must be "on" or "off"' }).optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, "must be a team id, a dot and a bundle id")
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must be a package name")
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, "must list fingerprints like 14:6D:…"),
  ).optional(),
});

type Settings = z.infer<typeof settingsSchema>;
export type Config = Settings & { WEB_APP: boolean; isProduction: boolean };
export type Environment = Record<string, string | undefined>;

const SET_TOGETHER = [
  ["SMTP_URL", "MAIL_FROM"],
  ["OIDC_ISSUER", "OIDC_CLIENT_ID"],
  ["ANDROID_PACKAGE", "ANDROID_CERT_SHA256"],
] as const;
const NEED_A_PROVIDER = ["OIDC_IOS_CLIENT_ID", "OIDC_ANDROID_CLIENT_ID"] as const;
const NEEDED_IN_PRODUCTION = ["SECRET_KEY", "SMTP_URL", "PUBLIC_URL"] as const;
const HTTPS_IN_PRODUCTION = ["PUBLIC_URL", "OIDC_ISSUER"] as const;
const NO_PROXY_CHOSEN =
  "TRUST_PROXY: is required in production. Name the proxy in front of the server, or all users " +
  'share its rate limit. Use "none" only if clients connect from their own addresses';

/** Throws with what is wrong. It never quotes a value, since some are secret. */
export function readConfig(env: Environment): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data, error } = settingsSchema.safeParse(given);
  if (error) refuse(error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`));

  const isProduction = data.NODE_ENV === "production";
  const problems = [...unpaired(data), ...(isProduction ? unfitForProduction(data) : [])];
  if (problems.length > 0) refuse(problems);
  return { ...data, isProduction, WEB_APP: data.WEB_APP ?? !isProduction };
}

function unpaired(settings: Settings): string[] {
  const halves = SET_TOGETHER.filter(([one, other]) => !settings[one] !== !settings[other]);
  const strays = NEED_A_PROVIDER.filter((name) => settings[name] && !settings.OIDC_ISSUER);
  return [
    ...halves.map(([one, other]) => `${one} and ${other}: must be set together`),
    ...strays.map((name) => `${name}: needs OIDC_ISSUER and OIDC_CLIENT_ID`),
  ];
}

function unfitForProduction(settings: Settings): string[] {
  const missing = NEEDED_IN_PRODUCTION.filter((name) => !settings[name]);
  const plain = HTTPS_IN_PRODUCTION.filter((name) => /^http:/i.test(settings[name] ?? ""));
  return [
    ...missing.map((name) => `${name}: is required in production`),
    ...(settings.TRUST_PROXY ? [] : [NO_PROXY_CHOSEN]),
    ...plain.map((name) => `${name}: must be an https:// address in production`),
  ];
}

function refuse(problems: string[]): never {
  throw new Error(["Some settings are wrong.", ...problems].join("\n  "));
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((list) => list.split(",").map((entry) => entry.trim()))
    .pipe(z.array(item));
}
