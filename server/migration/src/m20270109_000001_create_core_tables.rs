use sea_orm_migration::prelude::*;

/// Written in SQL because the schema builder cannot express triggers or unlogged tables.
#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = include_str!("m20270109_000001_create_core_tables.sql");
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = "
            DROP TABLE rate_limit_counters, scheduled_runs, data_exports, outbox_jobs,
                walk_tombstones, markers, segments, walks, password_resets, sessions, users;
            DROP FUNCTION advance_change_sequence, enqueue_export_deletion;
            DROP SEQUENCE walk_change_sequence;";
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}
