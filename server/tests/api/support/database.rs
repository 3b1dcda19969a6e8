use sea_orm::sqlx::{self, AssertSqlSafe, Connection, Executor, PgConnection};
use url::Url;
use uuid::Uuid;

use super::wait_until;

const DEFAULT_DATABASE_URL: &str = "postgres://localhost/turas";

/// An empty database that is dropped with this value.
pub struct TestDatabase {
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("turas_test_{}", Uuid::new_v4().simple());
        execute_on_server(&format!(
            "CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"
        ))
        .await
        .expect("the role in DATABASE_URL must be able to create a database");
        Self { name }
    }

    pub fn url(&self) -> Url {
        create_database_url(&self.name)
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // Unless the role is a superuser, this fails while an autovacuum worker is connected.
        let drop_database = async move || execute_on_server(&sql).await.is_ok();
        // `drop` cannot await, and the test's runtime cannot be entered a second time.
        let thread = std::thread::spawn(|| {
            let runtime = tokio::runtime::Runtime::new().unwrap();
            runtime.block_on(wait_until("the database is dropped", drop_database));
        });
        thread.join().unwrap();
    }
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
