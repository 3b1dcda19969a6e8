use sea_orm::sqlx::{self, AssertSqlSafe, Connection, Executor, PgConnection};
use sha2::{Digest, Sha256};
use tokio::sync::OnceCell;
use turas_server::clients::database::{connect_database, migrate_database};
use turas_server::config::DatabaseConfig;
use url::Url;
use uuid::Uuid;

use super::wait_until;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/turas";

/// Copying this is several times faster than migrating. Each run replaces it.
static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();

/// A database that is dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    /// The database is empty.
    pub async fn create() -> Self {
        Self::copy_template("template0").await
    }

    pub async fn create_migrated() -> Self {
        Self::copy_template(TEMPLATE_NAME.get_or_init(create_template).await).await
    }

    async fn copy_template(template_name: &str) -> Self {
        let name = format!("turas_test_{}", Uuid::new_v4().simple());
        create_database(&name, template_name).await;
        Self { name }
    }

    pub fn url(&self) -> Url {
        create_database_url(&self.name)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let name = self.name.clone();
        // `drop` cannot await, and the test's runtime cannot be entered a second time.
        let thread = std::thread::spawn(move || {
            let runtime = tokio::runtime::Runtime::new().unwrap();
            runtime.block_on(drop_database(&name));
        });
        thread.join().unwrap();
    }
}

/// The name differs between checkouts, so that their tests can run at the same time.
async fn create_template() -> String {
    let checkout = format!("{} {}", env!("CARGO_MANIFEST_DIR"), create_database_url(""));
    let name = format!(
        "turas_template_{:.16}",
        hex::encode(Sha256::digest(checkout))
    );
    drop_database(&name).await;
    create_database(&name, "template0").await;
    let variables = [("DATABASE_URL".into(), create_database_url(&name).into())];
    let database = connect_database(&DatabaseConfig::from_variables(variables).unwrap())
        .await
        .unwrap();
    migrate_database(&database).await.unwrap();
    database.close().await.unwrap();
    name
}

async fn create_database(name: &str, template_name: &str) {
    execute_on_server(&format!(
        "CREATE DATABASE {name} TEMPLATE {template_name} ENCODING 'UTF8'"
    ))
    .await
    .expect("the role in DATABASE_URL must be able to create a database");
}

async fn drop_database(name: &str) {
    let sql = format!("DROP DATABASE IF EXISTS {name} WITH (FORCE)");
    // Unless the role is a superuser, this fails while an autovacuum worker is connected.
    wait_until("the database is dropped", async || {
        execute_on_server(&sql).await.is_ok()
    })
    .await;
}

fn create_database_url(name: &str) -> Url {
    let url = std::env::var("DATABASE_URL").unwrap_or_else(|_| DEFAULT_DATABASE_URL.into());
    let mut url = Url::parse(&url).expect("DATABASE_URL must be a URL");
    url.set_path(name);
    url
}

async fn execute_on_server(sql: &str) -> sqlx::Result<()> {
    let mut connection = PgConnection::connect(create_database_url("postgres").as_str())
        .await
        .expect("PostgreSQL must be running at DATABASE_URL");
    connection.execute(AssertSqlSafe(sql)).await?;
    connection.close().await
}
