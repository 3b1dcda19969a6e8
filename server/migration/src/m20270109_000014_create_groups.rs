use sea_orm_migration::prelude::*;

#[derive(DeriveMigrationName)]
pub struct Migration;

#[async_trait::async_trait]
impl MigrationTrait for Migration {
    async fn up(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = concat!(
            include_str!("m20270109_000014_create_groups/tables.sql"),
            include_str!("m20270109_000014_create_groups/triggers.sql"),
        );
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }

    async fn down(&self, manager: &SchemaManager) -> Result<(), DbErr> {
        let sql = include_str!("m20270109_000014_create_groups/down.sql");
        manager.get_connection().execute_unprepared(sql).await?;
        Ok(())
    }
}
