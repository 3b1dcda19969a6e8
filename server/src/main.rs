use std::io::{IsTerminal, stdout};
use std::process::ExitCode;

use anyhow::bail;
use mimalloc::MiMalloc;
use sea_orm::DatabaseConnection;
use tracing_subscriber::EnvFilter;
use turas_server::clients::database::{connect_database, migrate_database};
use turas_server::config::{Config, DatabaseConfig};
use turas_server::services::restore::start_sync_generation;
use turas_server::{routes, server};

const DEFAULT_LOG_FILTER: &str = "warn,turas_server=info";

/// glibc's allocator retains Argon2's freed buffers, so a burst of sign-ins would exhaust memory.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(std::env::args().nth(1).as_deref()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("turas-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Option<&str>) -> anyhow::Result<()> {
    match command {
        None | Some("serve") => {
            let config = Config::from_variables(read_environment())?;
            initialize_logging();
            server::run_server(config).await
        }
        Some("openapi") => {
            println!("{}", routes::create_openapi().to_pretty_json()?);
            Ok(())
        }
        Some("finish-restore") => {
            let account_count = start_sync_generation(&open_database().await?).await?;
            println!("Signed out {account_count} accounts, and hid their routes until they sync.");
            Ok(())
        }
        Some(command) => {
            bail!("the command must be serve, finish-restore or openapi, got {command}")
        }
    }
}

async fn open_database() -> anyhow::Result<DatabaseConnection> {
    let database = connect_database(&DatabaseConfig::from_variables(read_environment())?).await?;
    migrate_database(&database).await?;
    Ok(database)
}

/// Skips the variables that are not UTF-8, on which `std::env::vars` panics.
fn read_environment() -> impl Iterator<Item = (String, String)> {
    std::env::vars_os()
        .filter_map(|(name, value)| name.into_string().ok().zip(value.into_string().ok()))
}

fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(stdout().is_terminal())
        .init();
}
