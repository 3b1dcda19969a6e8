//! Settings from environment variables, validated when the server starts.

use std::collections::HashMap;
use std::fmt::Display;
use std::net::SocketAddr;
use std::num::NonZeroU32;
use std::str::FromStr;

use anyhow::{Context, anyhow, ensure};
use lettre::Address;
use lettre::message::Mailbox;
use url::Url;

pub const MAX_BODY_BYTES: usize = 1024 * 1024;
const MIN_SECRET_BYTES: usize = 32;
/// `LISTEN` holds one connection, writers may take half, and at least one is left to readers.
const MIN_POOL_SIZE: u32 = 4;

/// Does not implement `Debug`, so that its secrets cannot be logged.
#[derive(Clone)]
pub struct Config {
    pub database: DatabaseConfig,
    pub listen_address: SocketAddr,
    /// `None` takes the address from each request.
    pub public_url: Option<Url>,
    pub jwt_secret: String,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    pub s3_endpoint: Url,
    pub s3_region: String,
    pub s3_bucket: String,
    pub s3_access_key_id: String,
    pub s3_secret_access_key: String,
    pub operator_name: String,
    pub operator_email: Address,
    pub rate_limit_multiplier: NonZeroU32,
    /// `None` trusts one proxy if it connects from loopback.
    pub trusted_proxy_count: Option<usize>,
}

impl Config {
    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> anyhow::Result<Self> {
        let variables = Variables::new(variables);
        let config = Self {
            database: DatabaseConfig::parse_variables(&variables)?,
            listen_address: variables.parse("LISTEN_ADDRESS")?,
            public_url: variables.parse_optional("PUBLIC_URL")?,
            jwt_secret: variables.parse("JWT_SECRET")?,
            smtp_url: variables.parse("SMTP_URL")?,
            mail_from: variables.parse("MAIL_FROM")?,
            s3_endpoint: variables.parse("S3_ENDPOINT")?,
            s3_region: variables.parse("S3_REGION")?,
            s3_bucket: variables.parse("S3_BUCKET")?,
            s3_access_key_id: variables.parse("S3_ACCESS_KEY_ID")?,
            s3_secret_access_key: variables.parse("S3_SECRET_ACCESS_KEY")?,
            operator_name: variables.parse("OPERATOR_NAME")?,
            operator_email: variables.parse("OPERATOR_EMAIL")?,
            rate_limit_multiplier: variables.parse("RATE_LIMIT_MULTIPLIER")?,
            trusted_proxy_count: variables.parse_optional("TRUSTED_PROXY_COUNT")?,
        };
        ensure!(
            config.jwt_secret.len() >= MIN_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_SECRET_BYTES} bytes, got {}",
            config.jwt_secret.len()
        );
        check_http_url("S3_ENDPOINT", &config.s3_endpoint)?;
        if let Some(url) = &config.public_url {
            check_http_url("PUBLIC_URL", url)?;
        }
        Ok(config)
    }
}

fn check_http_url(name: &str, url: &Url) -> anyhow::Result<()> {
    ensure!(
        matches!(url.scheme(), "http" | "https"),
        "{name} must be an http or https URL, got {url}"
    );
    Ok(())
}

/// The settings of the commands that need only the database.
#[derive(Clone)]
pub struct DatabaseConfig {
    pub url: Url,
    pub pool_size: u32,
}

impl DatabaseConfig {
    pub fn from_variables(
        variables: impl IntoIterator<Item = (String, String)>,
    ) -> anyhow::Result<Self> {
        Self::parse_variables(&Variables::new(variables))
    }

    fn parse_variables(variables: &Variables) -> anyhow::Result<Self> {
        let url: Url = variables.parse("DATABASE_URL")?;
        let pool_size = variables.parse("DATABASE_POOL_SIZE")?;
        // Checked here because SeaORM's own error message quotes the URL with its password.
        ensure!(
            matches!(url.scheme(), "postgres" | "postgresql"),
            "DATABASE_URL must have the scheme postgres, got {}",
            url.scheme()
        );
        ensure!(
            pool_size >= MIN_POOL_SIZE,
            "DATABASE_POOL_SIZE must be at least {MIN_POOL_SIZE}, got {pool_size}"
        );
        Ok(Self { url, pool_size })
    }
}

struct Variables(HashMap<String, String>);

impl Variables {
    const DEFAULTS: [(&str, &str); 3] = [
        ("DATABASE_POOL_SIZE", "16"),
        ("LISTEN_ADDRESS", "127.0.0.1:8080"),
        ("RATE_LIMIT_MULTIPLIER", "1"),
    ];

    fn new(variables: impl IntoIterator<Item = (String, String)>) -> Self {
        let mut values =
            HashMap::from(Self::DEFAULTS.map(|(name, value)| (name.to_owned(), value.to_owned())));
        values.extend(variables.into_iter().filter(|(_, value)| !value.is_empty()));
        Self(values)
    }

    fn parse<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let result = self.0.get(name).map(|value| value.parse()).transpose();
        result.map_err(|error| anyhow!("{name} is invalid: {error}"))
    }
}
