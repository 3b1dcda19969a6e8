//! The schema's migrations, oldest first. The server applies pending ones when it starts.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

mod m20270109_000001_create_core_tables;
mod m20270109_000002_create_community_tables;
mod m20270109_000003_add_privacy_version;
mod m20270109_000004_add_field_sync;
mod m20270109_000005_add_live_topics;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270109_000001_create_core_tables::Migration),
            Box::new(m20270109_000002_create_community_tables::Migration),
            Box::new(m20270109_000003_add_privacy_version::Migration),
            Box::new(m20270109_000004_add_field_sync::Migration),
            Box::new(m20270109_000005_add_live_topics::Migration),
        ]
    }
}
