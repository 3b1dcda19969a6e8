//! The schema's migrations, oldest first. The server applies pending ones when it starts.

pub use sea_orm_migration::MigratorTrait;
use sea_orm_migration::prelude::*;

mod m20270109_000001_create_core_tables;
mod m20270109_000002_create_community_tables;
mod m20270109_000003_add_privacy_version;
mod m20270109_000004_add_field_sync;
mod m20270109_000005_add_live_topics;
mod m20270109_000006_add_recurring_zones;
mod m20270109_000007_revise_towns;
mod m20270109_000008_remove_community_lock;
mod m20270109_000010_create_streets;
mod m20270109_000011_add_email_confirmation;
mod m20270109_000012_add_walk_adjustment;
mod m20270109_000013_create_prayers;
mod m20270109_000014_create_groups;

pub struct Migrator;

impl MigratorTrait for Migrator {
    fn migrations() -> Vec<Box<dyn MigrationTrait>> {
        vec![
            Box::new(m20270109_000001_create_core_tables::Migration),
            Box::new(m20270109_000002_create_community_tables::Migration),
            Box::new(m20270109_000003_add_privacy_version::Migration),
            Box::new(m20270109_000004_add_field_sync::Migration),
            Box::new(m20270109_000005_add_live_topics::Migration),
            Box::new(m20270109_000006_add_recurring_zones::Migration),
            Box::new(m20270109_000007_revise_towns::Migration),
            Box::new(m20270109_000008_remove_community_lock::Migration),
            Box::new(m20270109_000010_create_streets::Migration),
            Box::new(m20270109_000011_add_email_confirmation::Migration),
            Box::new(m20270109_000012_add_walk_adjustment::Migration),
            Box::new(m20270109_000013_create_prayers::Migration),
            Box::new(m20270109_000014_create_groups::Migration),
        ]
    }
}
