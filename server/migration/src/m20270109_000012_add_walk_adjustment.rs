use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = "ALTER TABLE walks
            ADD COLUMN adjusted_started_at timestamptz, ADD COLUMN adjusted_ended_at timestamptz";
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql =
            "ALTER TABLE walks DROP COLUMN adjusted_started_at, DROP COLUMN adjusted_ended_at";
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}
