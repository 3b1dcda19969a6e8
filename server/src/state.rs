use std::sync::Arc;

use chrono::{DateTime, SubsecRound, Utc};
use sea_orm::DatabaseConnection;
use tokio::sync::Semaphore;

use crate::area_cache::{AreaCache, create_area_cache};
use crate::clients::database::connect_with_timeouts;
use crate::clients::live_updates::LiveUpdates;
use crate::clients::mailer::Mailer;
use crate::clients::storage::Storage;
use crate::concurrency::WriteLimiter;
use crate::config::Config;
use crate::crypto::{PasswordHasher, Signer};

/// Public pages need no token, so the limits for each user do not apply to them.
const MAX_CONCURRENT_PUBLIC_PAGES: usize = 2;

pub type Clock = Arc<dyn Fn() -> DateTime<Utc> + Send + Sync>;

/// The clients that handlers and jobs share. Cloning is cheap.
#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub database: DatabaseConnection,
    pub mailer: Arc<Mailer>,
    pub storage: Arc<Storage>,
    pub signer: Arc<Signer>,
    pub password_hasher: PasswordHasher,
    pub live_updates: LiveUpdates,
    pub write_limiter: Arc<WriteLimiter>,
    pub area_cache: Arc<AreaCache>,
    pub public_page_permits: Arc<Semaphore>,
    clock: Clock,
}

impl AppState {
    pub async fn new(config: Config, clock: Clock) -> anyhow::Result<Self> {
        Ok(Self {
            mailer: Arc::new(Mailer::new(&config)?),
            storage: Arc::new(Storage::new(&config)),
            signer: Arc::new(Signer::new(&config.jwt_secret)?),
            password_hasher: PasswordHasher::default(),
            live_updates: LiveUpdates::default(),
            write_limiter: Arc::new(WriteLimiter::new(config.database.pool_size)),
            area_cache: Arc::new(create_area_cache()),
            public_page_permits: Arc::new(Semaphore::new(MAX_CONCURRENT_PUBLIC_PAGES)),
            database: connect_with_timeouts(&config.database).await?,
            config: Arc::new(config),
            clock,
        })
    }

    /// Returns the current time in whole milliseconds, the precision of the app's timestamps.
    pub fn now(&self) -> DateTime<Utc> {
        (self.clock)().trunc_subsecs(3)
    }
}
