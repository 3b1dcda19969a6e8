use std::ffi::OsStr;
use std::process::Output;

use geo::{Densify, Haversine};
use street_fixtures::{ExtractBuilder, create_line};
use tokio::process::Command;
use turas_server::schemas::streets::{WalkStreet, WalkStreets};
use uuid::Uuid;

use crate::support::{TestApp, TestUser, WalkBuilder};

/// Main Street runs east, and Chapel Lane north from its middle. Each section is 90 m long.
pub fn create_village() -> ExtractBuilder {
    ExtractBuilder::new()
        .street("Main Street", &[(0, 0), (180, 0), (360, 0)])
        .street("Chapel Lane", &[(180, 0), (180, 180)])
}

/// Returns a walk with a fix every 10 m between `corners`.
pub fn create_walk_along(corners: &[(i32, i32)]) -> WalkBuilder {
    WalkBuilder::new().route(Haversine.densify(&create_line(corners), 10.0))
}

/// Follows Chapel Lane, and then half of Main Street.
pub fn create_village_walk() -> WalkBuilder {
    create_walk_along(&[(184, 180), (184, 4), (360, 4)])
}

impl TestApp {
    pub async fn run_import_command(&self, paths: &[impl AsRef<OsStr>]) -> Output {
        Command::new(env!("CARGO_BIN_EXE_turas-server"))
            .env("DATABASE_URL", &self.variables["DATABASE_URL"])
            .arg("import-streets")
            .args(paths)
            .output()
            .await
            .unwrap()
    }

    pub async fn import_streets(&self, extract: ExtractBuilder) {
        let output = self.run_import_command(&[extract.write_file()]).await;
        assert!(output.status.success(), "{output:?}");
    }
}

impl TestUser {
    pub async fn list_walk_streets(&self, local_id: Uuid) -> Vec<WalkStreet> {
        let response = self.get(&format!("/walks/{local_id}/streets")).await;
        response.assert_status_ok();
        response.json::<WalkStreets>().streets
    }
}
