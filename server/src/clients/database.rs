use std::time::Duration;

use anyhow::anyhow;
use apalis_postgres::PostgresStorage;
use migration::{Migrator, MigratorTrait};
use sea_orm::{
    AccessMode, ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction,
    DbErr, IsolationLevel, RuntimeErr, TransactionTrait, sqlx,
};

use crate::config::DatabaseConfig;

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// Pinging every connection before use would double the round trips of most requests.
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(1);

pub async fn connect_database(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    let mut options = ConnectOptions::new(config.url.as_str());
    options
        .max_connections(config.pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(IDLE_TIME_BEFORE_PING)
        // The planner overestimates coverage scans, so it would JIT-compile short map queries.
        .map_sqlx_postgres_opts(|options| options.options([("jit", "off")]))
        .sqlx_logging(false);
    Database::connect(options)
        .await
        .map_err(|error| anyhow!("cannot connect to DATABASE_URL: {error}"))
}

/// Applies pending migrations. The advisory lock serialises replicas that start together.
pub async fn migrate_database(database: &DatabaseConnection) -> anyhow::Result<()> {
    let lock = database.begin().await?;
    lock.execute_unprepared("SELECT pg_advisory_xact_lock(hashtext('turas_migrations'))")
        .await?;
    PostgresStorage::setup(database.get_postgres_connection_pool()).await?;
    Migrator::up(database, None).await?;
    Ok(lock.commit().await?)
}

/// Begins a read-only transaction whose queries all see the same committed state.
pub async fn begin_snapshot(database: &DatabaseConnection) -> Result<DatabaseTransaction, DbErr> {
    database
        .begin_with_config(
            Some(IsolationLevel::RepeatableRead),
            Some(AccessMode::ReadOnly),
        )
        .await
}

/// Returns whether `error` is caused by the database's availability and not by the query.
pub fn is_transient_error(error: &DbErr) -> bool {
    // Connection exception, transaction rollback, insufficient resources, operator intervention.
    const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];

    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Exec(RuntimeErr::SqlxError(cause)) | DbErr::Query(RuntimeErr::SqlxError(cause)) => {
            match cause.as_ref() {
                sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => true,
                sqlx::Error::Database(cause) => cause.code().is_some_and(|code| {
                    TRANSIENT_SQLSTATE_CLASSES
                        .iter()
                        .any(|class| code.starts_with(class))
                }),
                _ => false,
            }
        }
        _ => false,
    }
}
