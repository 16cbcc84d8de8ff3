DROP TABLE greetings, voicemails;
