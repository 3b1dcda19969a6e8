use std::ffi::OsString;
use std::io::{IsTerminal, stdout};
use std::process::ExitCode;

use anyhow::{bail, ensure};
use mimalloc::MiMalloc;
use sea_orm::DatabaseConnection;
use tracing_subscriber::EnvFilter;
use turas_server::clients::database::{connect_database, migrate_database};
use turas_server::config::{Config, DatabaseConfig};
use turas_server::services::restore::start_sync_generation;
use turas_server::services::streets::import::{import_extracts, read_extracts};
use turas_server::{routes, server};

const DEFAULT_LOG_FILTER: &str = "warn,turas_server=info";

/// glibc's allocator retains Argon2's freed buffers, so a burst of sign-ins would exhaust memory.
#[global_allocator]
static ALLOCATOR: MiMalloc = MiMalloc;

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(std::env::args_os().skip(1)).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("turas-server: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(mut arguments: impl Iterator<Item = OsString>) -> anyhow::Result<()> {
    let command = arguments.next().unwrap_or("serve".into());
    match command.to_string_lossy().as_ref() {
        "serve" => {
            let config = Config::from_variables(read_environment())?;
            initialize_logging();
            server::run_server(config).await
        }
        "openapi" => {
            println!("{}", routes::create_openapi().to_pretty_json()?);
            Ok(())
        }
        "finish-restore" => {
            let account_count = start_sync_generation(&open_database().await?).await?;
            println!("Signed out {account_count} accounts, and hid their routes until they sync.");
            Ok(())
        }
        "import-streets" => import_streets(&Vec::from_iter(arguments)).await,
        command => {
            bail!(
                "the command must be serve, import-streets, finish-restore or openapi, got {command}"
            )
        }
    }
}

async fn import_streets(paths: &[OsString]) -> anyhow::Result<()> {
    ensure!(!paths.is_empty(), "usage: import-streets FILE.osm.pbf...");
    let print_progress = |message: &str| println!("{message}");
    let extracts = read_extracts(paths, print_progress)?;
    let summary = import_extracts(&open_database().await?, extracts, print_progress).await?;
    println!(
        "Imported {} streets, {} sections and {:.1} km.",
        summary.street_count,
        summary.section_count,
        summary.length_m / 1000.0
    );
    Ok(())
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
