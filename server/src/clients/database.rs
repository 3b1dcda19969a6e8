use std::time::Duration;

use anyhow::anyhow;
use apalis_postgres::PostgresStorage;
use migration::{Migrator, MigratorTrait};
use sea_orm::{
    AccessMode, ConnectOptions, ConnectionTrait, Database, DatabaseConnection, DatabaseTransaction,
    DbErr, IsolationLevel, RuntimeErr, TransactionTrait, sqlx,
};

use crate::config::DatabaseConfig;

/// Keeps an insert below PostgreSQL's limit of 65,535 parameters.
pub const INSERT_BATCH_SIZE: usize = 1_000;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// Pinging every connection before use would double the round trips of most requests.
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(1);
/// The planner overestimates coverage scans, so it would JIT-compile short queries.
const DISABLE_JIT: &str = "SET jit = off";
const SET_TIMEOUTS: &str = "SET lock_timeout = '5s'; SET statement_timeout = '30s';
    SET idle_in_transaction_session_timeout = '1min'";

/// For migrations and commands, whose statements may take any time.
pub async fn connect_database(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    create_pool(config, &[DISABLE_JIT]).await
}

/// For requests and jobs.
pub async fn connect_with_timeouts(config: &DatabaseConfig) -> anyhow::Result<DatabaseConnection> {
    create_pool(config, &[DISABLE_JIT, SET_TIMEOUTS]).await
}

/// Runs `setup_statements` on each new connection, because PgBouncer refuses startup parameters.
async fn create_pool(
    config: &DatabaseConfig,
    setup_statements: &'static [&'static str],
) -> anyhow::Result<DatabaseConnection> {
    let mut options = ConnectOptions::new(config.url.as_str());
    options
        .max_connections(config.pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire_if_idle_for(IDLE_TIME_BEFORE_PING)
        .map_sqlx_postgres_opts(|options| options.extra_float_digits(None))
        .map_sqlx_postgres_pool_opts(move |options| {
            options.after_connect(move |connection, _| {
                Box::pin(async move {
                    for &sql in setup_statements {
                        sqlx::raw_sql(sql).execute(&mut *connection).await?;
                    }
                    Ok(())
                })
            })
        })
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
    // Connection exception, idle timeout, transaction rollback, insufficient resources,
    // lock timeout, and operator intervention, which includes the statement timeout.
    const TRANSIENT_SQLSTATE_PREFIXES: [&str; 6] = ["08", "25P03", "40", "53", "55P03", "57"];

    match error {
        DbErr::ConnectionAcquire(_) | DbErr::Conn(_) => true,
        DbErr::Exec(RuntimeErr::SqlxError(cause)) | DbErr::Query(RuntimeErr::SqlxError(cause)) => {
            match cause.as_ref() {
                sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut => true,
                sqlx::Error::Database(cause) => cause.code().is_some_and(|code| {
                    TRANSIENT_SQLSTATE_PREFIXES
                        .iter()
                        .any(|prefix| code.starts_with(prefix))
                }),
                _ => false,
            }
        }
        _ => false,
    }
}
