DROP INDEX messages_search_short, messages_search_long;
